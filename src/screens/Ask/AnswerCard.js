import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  Icon,
  Notice,
  Row,
  Skeleton,
  SkeletonBlock,
  Text,
  createThemedStyles,
} from '../../components/ui';
import { RADII, SPACING } from '../../constants/theme';
import { parseAnswer } from '../../lib/answers';

function AnswerFrame({ children }) {
  const { t } = useTranslation('ask');
  return (
    <Card style={useStyles().card}>
      <Row gap="sm">
        <Icon name="sparkles" size={16} color="accent" />
        <Text variant="small" weight="semibold" color="accent">
          {t('author')}
        </Text>
      </Row>
      {children}
    </Card>
  );
}

function Step({ number, label, text }) {
  const styles = useStyles();
  return (
    <Row style={styles.step}>
      <View style={styles.stepNumber}>
        <Text variant="small" weight="semibold" color="accent">
          {number}
        </Text>
      </View>
      <Text selectable style={styles.stepText}>
        <Text weight="semibold">{label}</Text> {text}
      </Text>
    </Row>
  );
}

/** `title` is the guide's own question, shown when the buyer asked in other words. */
export function AnswerCard({ askLog: { question, title, answer } }) {
  const { paragraphs, disclaimer } = parseAnswer(answer);
  return (
    <AnswerFrame>
      {Boolean(title) && title !== question && (
        <Text role="heading" variant="headline">
          {title}
        </Text>
      )}
      {paragraphs.map((paragraph) =>
        paragraph.number ? (
          <Step key={paragraph.text} {...paragraph} />
        ) : (
          <Text key={paragraph.text} selectable>
            {paragraph.text}
          </Text>
        ),
      )}
      <Notice tone="neutral" message={disclaimer} />
    </AnswerFrame>
  );
}

export function AnswerSkeleton() {
  return (
    <AnswerFrame>
      <Skeleton>
        <SkeletonBlock />
        <SkeletonBlock width="85%" />
        <SkeletonBlock width="55%" />
      </Skeleton>
    </AnswerFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { borderBottomLeftRadius: SPACING.sm },
  step: { alignItems: 'flex-start' },
  stepNumber: {
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accentTint,
  },
  stepText: { flex: 1 },
}));
