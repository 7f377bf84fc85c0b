import { ImagePlaceholder } from '../feed/ImagePlaceholder';
import { Text } from '../common/Text';
import { useWording } from '../common/useWording';

export function CrestCode({ teamId, size, style }) {
  const { code } = useWording();
  return (
    <ImagePlaceholder style={style}>
      <Text
        variant="label"
        tone="muted"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {teamId ? code(teamId) : ''}
      </Text>
    </ImagePlaceholder>
  );
}
