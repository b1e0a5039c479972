import { useSelector } from 'react-redux';

import { selectPartner } from '../../redux/records';
import { LinkedView } from './LinkedView';
import { UnlinkedView } from './UnlinkedView';

export function PartnerScreen() {
  const partner = useSelector(selectPartner);
  return partner ? <LinkedView partner={partner} /> : <UnlinkedView />;
}
