import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_IMAGES } from '../../../contract/support/rules';
import Disc from '../../components/Disc';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import {
  changeDraft,
  useDraft,
  type Draft,
  type DraftKey,
} from '../../libs/stores/drafts.store';
import { pickImages } from '../../services/images.service';
import Thumbnail from './Thumbnail';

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
            <Thumbnail uri={uri} />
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
  cross: { position: 'absolute', top: -6, end: -6 },
});

export default DraftImages;
