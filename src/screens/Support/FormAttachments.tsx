import { useTranslation } from 'react-i18next';
import { MAX_IMAGES } from '../../../contract/support/rules';
import Chip from '../../components/Chip';
import Row from '../../components/Row';
import { useMe } from '../../libs/hooks/useMe';
import { useDraft, type DraftKey } from '../../libs/stores/drafts.store';
import DraftImages, { addImagesTo } from './DraftImages';

interface FormAttachmentsProps {
  draftKey: DraftKey;
  hasItem: boolean;
  onAttachSurvey(): void;
}

const FormAttachments: React.FC<FormAttachmentsProps> = ({
  draftKey,
  hasItem,
  onAttachSurvey,
}) => {
  const { t } = useTranslation();
  const draft = useDraft(draftKey);
  // An account locked for deletion cannot list its surveys.
  const isLocked = useMe(me => me.deletionRequestedAt !== null);
  return (
    <>
      <DraftImages draftKey={draftKey} />
      <Row wrap>
        {draft.images.length < MAX_IMAGES && (
          <Chip
            icon="image-outline"
            label={t('support.images.add')}
            onPress={() => addImagesTo(draftKey, draft)}
          />
        )}
        {!hasItem && !isLocked && (
          <Chip
            icon="paperclip"
            label={t('support.form.attachSurvey')}
            onPress={onAttachSurvey}
          />
        )}
      </Row>
    </>
  );
};

export default FormAttachments;
