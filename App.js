import { useEffect, useState } from 'react';
import { i18n } from './src/i18n';
import { Root } from './src/navigation/Root';
import { createServices } from './src/services';
import { createApp } from './src/stores/createApp';

function launch() {
  const app = createApp(createServices(), { firstProfileName: i18n.t('profile.firstName') });
  app.start();
  return app;
}

// Launched before the first render, so that storage is read while the screens' code loads. It also outlives
// an Android activity that is destroyed and made again.
let running = launch();

export default function App() {
  const [launches, setLaunches] = useState(0);
  // A Player that was mounted again would go back to where it was first opened.
  useEffect(() => () => running.player.close(), []);

  // Retry reads everything again from storage, but never at the cost of an edit that is not there yet.
  async function relaunch() {
    const app = running;
    const mayGo = app.storage.store.getState().isTakenOver || (await app.storage.isSaved());
    if (!mayGo || app !== running) return;
    app.stop();
    running = launch();
    setLaunches(launches + 1);
  }

  return <Root key={launches} app={running} relaunch={relaunch} />;
}
