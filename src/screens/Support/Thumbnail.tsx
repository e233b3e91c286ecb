import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import Sheet from '../../components/Sheet';
import Touchable from '../../components/Touchable';
import { useColors } from '../../libs/hooks/useColors';
import { radius } from '../../libs/theme';

interface ThumbnailProps {
  /** Missing until the image has loaded. */
  uri: string | undefined;
  onRetry?(): void;
}

/** An image in a message. Tapping it shows it at full width. */
const Thumbnail: React.FC<ThumbnailProps> = ({ uri, onRetry }) => {
  const { t } = useTranslation();
  const { page, track } = useColors();
  const [aspectRatio, setAspectRatio] = useState<number>();
  const close = (): void => setAspectRatio(undefined);
  return (
    <>
      <Touchable
        aria-label={t('support.images.one')}
        onPress={() =>
          uri
            ? Image.getSize(uri, (width, height) =>
                setAspectRatio(width / height),
              )
            : onRetry?.()
        }
        style={[
          styles.thumbnail,
          { backgroundColor: page, borderColor: track },
        ]}
      >
        {uri ? (
          <Image source={{ uri }} style={StyleSheet.absoluteFill} />
        ) : (
          <Icon name="image-sync-outline" tone="muted" />
        )}
      </Touchable>
      {aspectRatio !== undefined && (
        <Sheet
          hideTitle
          title={t('support.images.one')}
          onClose={close}
          footer={
            <Button look="outline" label={t('common.close')} onPress={close} />
          }
        >
          <Image
            source={{ uri }}
            aria-label={t('support.images.one')}
            style={[styles.full, { aspectRatio }]}
          />
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  thumbnail: {
    width: 80,
    height: 80,
    marginVertical: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.s,
    borderWidth: 1,
    overflow: 'hidden',
  },
  full: { width: '100%', borderRadius: radius.m },
});

export default Thumbnail;
