import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectIsReliefLostToPartner } from '../redux/partnerSelectors';
import { selectPartner } from '../redux/records';
import { selectJourney } from '../redux/serverStateSlice';
import { useToast } from './ui';

/** Announces a link or an unlink, which the other phone may have made. */
export function PartnerEffects() {
  const { t } = useTranslation('partner');
  const showToast = useToast();
  const hasJourney = useSelector((state) => selectJourney(state) !== null);
  const partner = useSelector(selectPartner);
  const isReliefLost = useSelector(selectIsReliefLostToPartner);
  const previousPartnerRef = useRef(partner);

  useEffect(() => {
    const previousPartner = previousPartnerRef.current;
    previousPartnerRef.current = partner;
    if (!hasJourney || partner?.id === previousPartner?.id) return;
    const linkedKey = isReliefLost ? 'linkedWithoutRelief' : 'linked';
    const name = (partner ?? previousPartner).displayName;
    showToast({ message: t(`announcement.${partner ? linkedKey : 'unlinked'}`, { name }) });
  }, [hasJourney, partner, isReliefLost, showToast, t]);

  return null;
}
