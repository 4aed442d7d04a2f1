import { useEffect, useState } from 'react';
import { i18n } from './src/i18n';
import { Root } from './src/navigation/Root';
import { createServices } from './src/services';
import { createApp } from './src/stores/createApp';

const build = () => createApp(createServices(), { firstProfileName: i18n.t('profile.firstName') });

export default function App() {
  const [{ app, launches }, setLaunch] = useState(() => ({ app: build(), launches: 0 }));

  useEffect(() => {
    app.start();
    return app.stop;
  }, [app]);

  // Retry reads everything again from storage, but never at the cost of an edit that is not there yet.
  async function relaunch() {
    const mayGo = app.vault.store.getState().isTakenOver || (await app.vault.isSaved());
    if (!mayGo) return;
    app.stop();
    setLaunch({ app: build(), launches: launches + 1 });
  }

  return <Root key={launches} app={app} relaunch={relaunch} />;
}
