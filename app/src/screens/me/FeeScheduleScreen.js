import { Screen } from '../../components/kit';
import { WebPage } from '../../components/me/WebPage';

export const FeeScheduleScreen = () => (
  <Screen title="Fee schedule" backIcon="close" scroll={false}>
    <WebPage title="Fee schedule" url="/fees" />
  </Screen>
);
