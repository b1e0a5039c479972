import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, createThemedStyles } from '../../components/ui';
import { RADII, SPACING } from '../../constants/theme';

export function QuestionBubble({ question }) {
  const { t } = useTranslation('ask');
  return (
    <View style={useStyles().bubble}>
      <Text selectable color="white" accessibilityLabel={t('youAsked', { question })}>
        {question}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '82%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: RADII.card,
    borderBottomRightRadius: SPACING.sm,
    backgroundColor: colors.primary,
  },
}));
