import { Icon, ListCard, ListItem, SectionHeader } from '../../components/ui';

export function SuggestedQuestions({ title, questions, disabled, onSelect }) {
  if (questions.length === 0) return null;
  const icon = <Icon name="arrow-up-circle-outline" color={disabled ? 'outline' : 'accent'} />;
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {questions.map((question) => (
          <ListItem
            key={question}
            title={question}
            titleColor={disabled ? 'foregroundMuted' : 'foreground'}
            trailing={icon}
            disabled={disabled}
            onPress={() => onSelect(question)}
          />
        ))}
      </ListCard>
    </>
  );
}
