import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { MAX_IMAGES } from '../../../contract/support/rules';
import Disc from '../../components/Disc';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import { useColors } from '../../libs/hooks/useColors';
import {
  changeDraft,
  useDraft,
  type Draft,
  type DraftKey,
} from '../../libs/stores/drafts.store';
import { radius } from '../../libs/theme';
import { pickImages } from '../../services/images.service';

interface DraftImagesProps {
  draftKey: DraftKey;
}

export const addImagesTo = async (
  key: DraftKey,
  { images }: Draft,
): Promise<void> =>
  changeDraft(key, {
    images: [
      ...new Set([
        ...images,
        ...(await pickImages(MAX_IMAGES - images.length)),
      ]),
    ],
  });

/** The images that will go with a message. Tapping one takes it off. */
const DraftImages: React.FC<DraftImagesProps> = ({ draftKey }) => {
  const { t } = useTranslation();
  const { track } = useColors();
  const { images } = useDraft(draftKey);
  return (
    images.length > 0 && (
      <Row gap="m">
        {images.map(uri => (
          <Touchable
            key={uri}
            aria-label={t('support.images.remove')}
            onPress={() =>
              changeDraft(draftKey, {
                images: images.filter(other => other !== uri),
              })
            }
          >
            <Image
              source={{ uri }}
              style={[styles.image, { borderColor: track }]}
            />
            <View style={styles.cross}>
              <Disc icon="close" size={24} ground="button" tone="onButton" />
            </View>
          </Touchable>
        ))}
      </Row>
    )
  );
};

const styles = StyleSheet.create({
  image: { width: 64, height: 64, borderRadius: radius.m, borderWidth: 1 },
  cross: { position: 'absolute', top: -6, end: -6 },
});

export default DraftImages;
