import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useController, useForm, type FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { RouteResponse } from '../../../contract/route';
import { supportRoutes } from '../../../contract/support/routes';
import { MAX_MESSAGE, MAX_SUBJECT } from '../../../contract/support/rules';
import {
  categorySchema,
  ticketFieldsSchema,
  type TicketAbout,
  type TicketFields,
} from '../../../contract/support/schemas';
import Body from '../../components/Body';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ChipField from '../../components/ChipField';
import FormField from '../../components/FormField';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import {
  changeDraft,
  dropDraft,
  idempotencyKeyOf,
  useDraft,
  type DraftKey,
} from '../../libs/stores/drafts.store';
import { refresh, updateCached } from '../../services/query.service';
import { toastError } from '../../services/toast.service';
import AttemptSheet from './AttemptSheet';
import FormAttachments from './FormAttachments';
import ItemHeading from './ItemHeading';
import { titleOfItem } from './ticket-looks';
import { useSending } from './useSending';
import WaitBanner from './WaitBanner';

type Prefill = RouteResponse<typeof supportRoutes.prefill> & {
  about: TicketAbout;
};

interface TicketFormProps {
  prefill?: Prefill;
  onSent(ticketId: string): void;
}

/** A claim is written out in full, so that it can be sent as it is. */
const suggest = (
  { item, category, isClaim }: Prefill,
  t: TFunction,
): TicketFields => {
  const missing = item.kind === 'attempt' ? 'survey' : 'step';
  return {
    category,
    subject: t('support.form.subjectAbout', {
      topic: t(`support.categories.${category}`),
      title: [...titleOfItem(item, t)].slice(0, MAX_SUBJECT - 40).join(''),
    }),
    message: isClaim
      ? t(
          `support.claims.${category === 'reversed_reward' ? 'reversed' : missing}`,
        )
      : '',
  };
};

const TicketForm: React.FC<TicketFormProps> = ({ prefill, onSent }) => {
  const { t } = useTranslation();
  const draftKey: DraftKey = `new:${[prefill?.item.id, prefill?.item.step]}`;
  const draft = useDraft(draftKey);
  const item = prefill?.item ?? draft.item;
  const [choosingSurvey, setChoosingSurvey] = useState(false);
  const suggested = prefill && suggest(prefill, t);
  const { control, handleSubmit, setFocus } = useForm<TicketFields>({
    resolver: zodResolver(ticketFieldsSchema),
    defaultValues: {
      category: draft.category ?? suggested?.category,
      subject: draft.subject || suggested?.subject,
      message: draft.text || suggested?.message,
    },
  });
  const topic = useController({ control, name: 'category' });

  const { send, busy } = useSending(supportRoutes.open, {
    error: toastError,
    done: ticket => {
      updateCached(
        supportRoutes.ticket,
        { params: { id: ticket.id } },
        () => ticket,
      );
      refresh(supportRoutes.list, supportRoutes.prefill);
      dropDraft(draftKey);
      onSent(ticket.id);
    },
  });
  const submit = handleSubmit(fields =>
    send(
      draft.images,
      images => ({
        body: { ...fields, images, about: prefill?.about ?? item },
      }),
      idempotencyKeyOf(draftKey),
    ),
  );
  const describe =
    (field: 'subject' | 'message', max: number) => (error: FieldError) =>
      error.type === 'too_big'
        ? t('common.refusals.too_long', { max })
        : t(`support.form.${field}Needed`);

  return (
    <Screen
      title={t('support.newTicket')}
      footer={
        <Button
          needsNetwork
          label={t(
            prefill?.isClaim ? 'support.form.sendClaim' : 'support.form.send',
          )}
          busy={busy}
          onPress={submit}
        />
      }
    >
      <Body gap="l">
        {item && (
          <Card look="outline">
            <ItemHeading item={item}>
              {!prefill && (
                <IconButton
                  icon="close"
                  label={t('support.form.removeSurvey')}
                  onPress={() => changeDraft(draftKey, { item: undefined })}
                />
              )}
            </ItemHeading>
          </Card>
        )}
        {!prefill?.isClaim && (
          <ChipField
            label={t('support.form.topic')}
            error={topic.fieldState.error && t('support.form.topicNeeded')}
            options={categorySchema.options.map(value => ({
              value,
              label: t(`support.categories.${value}`),
            }))}
            value={topic.field.value}
            onChange={category => {
              topic.field.onChange(category);
              changeDraft(draftKey, { category });
            }}
          />
        )}
        <FormField
          control={control}
          name="subject"
          label={t('support.form.subject')}
          returnKeyType="next"
          onSubmitEditing={() => setFocus('message')}
          onChangeText={subject => changeDraft(draftKey, { subject })}
          describeError={describe('subject', MAX_SUBJECT)}
        />
        <FormField
          multiline
          control={control}
          name="message"
          label={t('support.form.message')}
          hint={item && t('support.form.detailsAttached')}
          onChangeText={text => changeDraft(draftKey, { text })}
          describeError={describe('message', MAX_MESSAGE)}
        />
        <FormAttachments
          draftKey={draftKey}
          hasItem={item !== undefined}
          onAttachSurvey={() => setChoosingSurvey(true)}
        />
        <WaitBanner />
      </Body>
      {choosingSurvey && (
        <AttemptSheet
          onChoose={chosen => changeDraft(draftKey, { item: chosen })}
          onClose={() => setChoosingSurvey(false)}
        />
      )}
    </Screen>
  );
};

export default TicketForm;
