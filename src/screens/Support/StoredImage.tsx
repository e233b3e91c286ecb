import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { supportRoutes } from '../../../contract/support/routes';
import Button from '../../components/Button';
import Loaded from '../../components/Loaded';
import Sheet from '../../components/Sheet';
import Touchable from '../../components/Touchable';
import { radius } from '../../libs/theme';
import { queryFor } from '../../services/query.service';
import Thumbnail from './Thumbnail';

interface StoredImageProps {
  id: string;
}

/** An image in a message. Tapping it shows it at full width. */
const StoredImage: React.FC<StoredImageProps> = ({ id }) => {
  const { t } = useTranslation();
  const [enlarged, setEnlarged] = useState(false);
  const close = (): void => setEnlarged(false);
  const label = t('support.images.one');
  // An image never changes, so nothing fetches it a second time.
  const query = useQuery({
    ...queryFor(supportRoutes.image, { params: { id } }),
    staleTime: 'static',
    gcTime: 60_000,
  });
  return (
    <>
      <Touchable aria-label={label} onPress={() => setEnlarged(true)}>
        <Thumbnail uri={query.data?.uri} />
      </Touchable>
      {enlarged && (
        <Sheet
          hideTitle
          title={label}
          onClose={close}
          footer={
            <Button look="outline" label={t('common.close')} onPress={close} />
          }
        >
          <Loaded query={query} rows={1} rowHeight={240}>
            {({ uri, aspectRatio }) => (
              <Image
                source={{ uri }}
                aria-label={label}
                style={[styles.full, { aspectRatio }]}
              />
            )}
          </Loaded>
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  full: { width: '100%', borderRadius: radius.m },
});

export default StoredImage;
