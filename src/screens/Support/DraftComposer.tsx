import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_IMAGES, MAX_MESSAGE } from '../../../contract/support/rules';
import Composer from '../../components/Composer';
import IconButton from '../../components/IconButton';
import {
  changeDraft,
  useDraft,
  type Draft,
  type DraftKey,
} from '../../libs/stores/drafts.store';
import { space } from '../../libs/theme';
import DraftImages, { addImagesTo } from './DraftImages';

interface DraftComposerProps {
  draftKey: DraftKey;
  placeholder: string;
  onSend(draft: Draft): void;
  busy?: boolean;
  textOnly?: boolean;
}

/** A composer whose text and images are kept on the device as they are written. */
const DraftComposer: React.FC<DraftComposerProps> = ({
  draftKey,
  onSend,
  textOnly,
  ...composer
}) => {
  const { t } = useTranslation();
  const draft = useDraft(draftKey);
  return (
    <>
      <DraftImages draftKey={draftKey} />
      <Composer
        {...composer}
        limit={MAX_MESSAGE}
        value={draft.text}
        hasAttachment={draft.images.length > 0}
        onChange={text => changeDraft(draftKey, { text })}
        onSend={() => onSend(draft)}
      >
        {!textOnly && (
          <View style={styles.attach}>
            <IconButton
              icon="image-outline"
              label={t('support.images.add')}
              disabled={draft.images.length >= MAX_IMAGES}
              onPress={() => addImagesTo(draftKey, draft)}
            />
          </View>
        )}
      </Composer>
    </>
  );
};

const styles = StyleSheet.create({ attach: { marginHorizontal: -space.s } });

export default DraftComposer;
