import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { getErrorMessage } from '../../api/errors';
import { ListCard, SectionHeader, SelectRow, SwitchRow, useToast } from '../../components/ui';
import { BUYER_TYPES, REGIONS } from '../../constants/profile';
import { useBudgetEditor } from '../../hooks/useBudgetEditor';
import { FEE_FIELDS } from '../../lib/money';
import { canBeFirstPurchase } from '../../lib/profile';
import { updateBudget } from '../../redux/budgetActions';
import { selectStoredBudget } from '../../redux/budgetSelectors';
import { useProfileEditor } from './useProfileEditor';

// Budget inputs whose default follows the buyer's type. An earlier override would hide the change.
const RESET_TAX_STATUS = {
  isFirstTimeBuyer: null,
  isAdditionalProperty: null,
  hasHomeToSell: null,
};

const REGIONAL_BUDGET_FIELDS = ['region', 'ratePct', ...FEE_FIELDS];

/** Returns a function that saves profile fields, shows any failure, and resolves to whether it saved. */
function useProfileChange() {
  const { t } = useTranslation();
  const showToast = useToast();
  const { saveProfile } = useProfileEditor();
  return async function changeProfile(changes) {
    const { error } = await saveProfile(changes);
    if (error)
      showToast({ message: t('settings:notSaved', { reason: getErrorMessage(error, t) }) });
    return !error;
  };
}

function RegionRow({ value, onChange }) {
  const { t } = useTranslation('settings');
  return (
    <SelectRow
      icon="location-outline"
      label={t('region')}
      options={REGIONS.map((region) => ({ value: region, label: t(`common:regions.${region}`) }))}
      value={value}
      onChange={(region) => region !== value && onChange(region)}
    />
  );
}

function BuyerProfileCard({ user }) {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const changeProfile = useProfileChange();
  const { editBudget, confirmation } = useBudgetEditor();
  const storedBudget = useSelector(selectStoredBudget);

  // The budget changes first, because that asks before a change of currency.
  function changeRegion(region) {
    const previousEntries = REGIONAL_BUDGET_FIELDS.map((field) => [field, storedBudget[field]]);
    editBudget({ region }, async () => {
      const isSaved = await changeProfile({ region });
      if (!isSaved) dispatch(updateBudget(Object.fromEntries(previousEntries)));
    });
  }

  async function changeStatus(changes) {
    if (await changeProfile(changes)) dispatch(updateBudget(RESET_TAX_STATUS));
  }

  function changeBuyerType(buyerType) {
    if (buyerType === user.buyerType) return;
    const isStillFirstPurchase = canBeFirstPurchase(buyerType) && user.firstPurchase;
    changeStatus({ buyerType, firstPurchase: buyerType === 'first_time' || isStillFirstPurchase });
  }

  return (
    <>
      <ListCard>
        <RegionRow value={user.region} onChange={changeRegion} />
        <SelectRow
          icon="home-outline"
          label={t('buyerType')}
          options={BUYER_TYPES.map((value) => ({
            value,
            label: t(`common:buyerTypes.${value}`),
            hint: t(`onboarding:buyerType.${value}`),
          }))}
          value={user.buyerType}
          onChange={changeBuyerType}
        />
        {canBeFirstPurchase(user.buyerType) && (
          <SwitchRow
            icon="key-outline"
            label={t('firstPurchase.label')}
            hint={t('firstPurchase.hint')}
            value={user.firstPurchase}
            onChange={(firstPurchase) => changeStatus({ firstPurchase })}
          />
        )}
      </ListCard>
      {confirmation}
    </>
  );
}

function ProfessionalProfileCard({ user }) {
  const changeProfile = useProfileChange();
  return (
    <ListCard>
      <RegionRow value={user.region} onChange={(region) => changeProfile({ region })} />
    </ListCard>
  );
}

export function ProfileSection({ user }) {
  const { t } = useTranslation('settings');
  const ProfileCard = user.role === 'buyer' ? BuyerProfileCard : ProfessionalProfileCard;
  return (
    <>
      <SectionHeader title={t(`sections.${user.role}`)} />
      <ProfileCard user={user} />
    </>
  );
}
