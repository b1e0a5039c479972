import { useTranslation } from 'react-i18next';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import { mutationDiscarded, mutationRetried, selectOutbox } from '../redux/outboxSlice';
import { Notice, Text } from './ui';

/**
 * Shows the oldest edit that the server refused, with its reason, to retry or discard.
 *
 * @param {{filter?: (mutation: import('../lib/outbox').Mutation) => boolean}} props
 */
export function RejectedEditsNotice({ filter = () => true }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [mutation, ...laterMutations] = useSelector(
    (state) => selectOutbox(state).filter((item) => item.rejection && filter(item)),
    shallowEqual,
  );
  if (!mutation) return null;
  return (
    <Notice
      tone="danger"
      title={t('sync.rejectedTitle', { subject: t(`sync.subjects.${mutation.entity}`) })}
      message={mutation.rejection.message}
      actions={[
        { title: t('actions.tryAgain'), onPress: () => dispatch(mutationRetried(mutation.id)) },
        { title: t('sync.discard'), onPress: () => dispatch(mutationDiscarded(mutation.id)) },
      ]}
    >
      {laterMutations.length > 0 && (
        <Text variant="small" color="danger">
          {t('sync.moreRejected', { count: laterMutations.length })}
        </Text>
      )}
    </Notice>
  );
}
