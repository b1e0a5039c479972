import { Column, Text } from '../../components/ui';

/** @param {{statements: {title: string, text: string}[]}} props */
export function Statements({ statements }) {
  return (
    <Column gap="lg">
      {statements.map(({ title, text }) => (
        <Column key={title} gap="xs">
          <Text weight="semibold">{title}</Text>
          <Text color="foregroundMuted">{text}</Text>
        </Column>
      ))}
    </Column>
  );
}
