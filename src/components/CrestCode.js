import { ImagePlaceholder } from './ImagePlaceholder';
import { Text } from './Text';
import { useWording } from './useWording';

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
