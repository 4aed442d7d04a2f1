import { useTranslation } from 'react-i18next';
import { Screen } from '../components/common/Screen';
import { WebPage } from '../components/common/WebPage';
import { useColors } from '../context/look';
import { PAGES } from '../data/pages';
import { buildInfoPage } from '../utils/infoPage';

export function PageScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const title = t(`page.${params.page}`);
  const html = buildInfoPage(title, PAGES[params.page], useColors());
  return (
    <Screen isBare title={title} onBack={navigation.goBack}>
      <WebPage title={title} html={html} />
    </Screen>
  );
}
