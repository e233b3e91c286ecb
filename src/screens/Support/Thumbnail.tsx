import { Image, StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import { useColors } from '../../libs/hooks/useColors';
import { radius } from '../../libs/theme';

interface ThumbnailProps {
  /** Missing until the image has loaded. */
  uri: string | undefined;
}

const Thumbnail: React.FC<ThumbnailProps> = ({ uri }) => {
  const { page, track } = useColors();
  return (
    <View
      style={[styles.thumbnail, { backgroundColor: page, borderColor: track }]}
    >
      {uri ? (
        <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name="image-outline" tone="muted" />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  thumbnail: {
    width: 72,
    height: 72,
    marginVertical: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.m,
    borderWidth: 1,
    overflow: 'hidden',
  },
});

export default Thumbnail;
