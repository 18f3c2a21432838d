import { BackHeader } from '../../components/common/layout/BackHeader';
import { Screen } from '../../components/common/layout/Screen';
import { MenuGroup } from '../../components/common/rows/MenuGroup';
import { CreditRow } from '../../components/settings/CreditRow';
import { ART_CREDITS, LIBRARY_CREDITS, type Credit } from '../../components/settings/credits';
import { ScrollPage } from '../../components/settings/ScrollPage';

function renderCredit(credit: Credit) {
  return <CreditRow key={credit.name} {...credit} />;
}

export function LicensesScreen() {
  return (
    <Screen>
      <BackHeader title="Licenses" />
      <ScrollPage>
        <MenuGroup title="Gifts, lettering and icons">{ART_CREDITS.map(renderCredit)}</MenuGroup>
        <MenuGroup title="Libraries">{LIBRARY_CREDITS.map(renderCredit)}</MenuGroup>
      </ScrollPage>
    </Screen>
  );
}
