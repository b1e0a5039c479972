import { addHours } from 'date-fns/addHours';
import { format } from 'date-fns/format';

// Equal to GRACE_PERIOD in server/gable/account/deletion.py.
const GRACE_PERIOD_HOURS = 28 * 24;

export const formatPurgeDate = (requestedAt) =>
  format(addHours(requestedAt, GRACE_PERIOD_HOURS), 'd\u00a0MMMM yyyy');
