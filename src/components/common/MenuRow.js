import { Icon } from './Icon';
import { Row } from './Row';
import { RowText } from './RowText';

export function MenuRow({ icon, title, description, tone, right, onPress }) {
  return (
    <Row onPress={onPress} label={[title, description].filter(Boolean).join(', ')}>
      <Icon name={icon} tone={tone ?? 'primary'} />
      <RowText title={title} description={description} tone={tone} />
      {right}
    </Row>
  );
}
