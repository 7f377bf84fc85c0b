import { Row } from './Row';
import { RowText } from './RowText';
import { Text } from './Text';

export function FactRow({ title, value }) {
  return (
    <Row accessible aria-label={`${title}: ${value ?? '–'}`}>
      <RowText title={title} />
      <Text variant="title">{value ?? '–'}</Text>
    </Row>
  );
}
