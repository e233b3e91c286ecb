import Clipboard from '@react-native-clipboard/clipboard';
import { useTranslation } from 'react-i18next';
import type {
  Gift,
  WithdrawalSummary,
} from '../../../contract/payouts/schemas';
import Button from '../../components/Button';
import Column from '../../components/Column';
import Label from '../../components/Label';
import Sheet from '../../components/Sheet';
import Voucher from '../../components/Voucher';
import { useFormat } from '../../libs/hooks/useFormat';
import { openLink } from '../../services/link.service';
import { toastSuccess } from '../../services/toast.service';
import { useFaceValue } from '../GiftCards/useFaceValue';
import RequestPicture from './RequestPicture';
import RequestStages from './RequestStages';

interface VoucherSheetProps {
  request: WithdrawalSummary;
  gift: Gift;
  onClose(): void;
}

const VoucherSheet: React.FC<VoucherSheetProps> = ({
  request,
  gift,
  onClose,
}) => {
  const { t } = useTranslation();
  const format = useFormat();
  const faceValue = useFaceValue(request.currency);
  const { code, link } = gift;

  const copy = (text: string): void => {
    Clipboard.setString(text);
    toastSuccess(t('payouts.gift.copied'));
  };

  const stub = (
    <>
      {(['code', 'pin'] as const).map(
        part =>
          gift[part] && (
            <Column key={part} accessible>
              <Label variant="note" tone="muted" center>
                {t(`payouts.gift.${part}`)}
              </Label>
              <Label
                variant="figure"
                tone="accent"
                maxFontSizeMultiplier={1}
                center
              >
                {format.leftToRight(gift[part])}
              </Label>
            </Column>
          ),
      )}
      {!code && (
        <Label tone="muted" center>
          {t('payouts.gift.byLink')}
        </Label>
      )}
    </>
  );

  const footer = (
    <>
      {code && (
        <Button
          icon="content-copy"
          label={t('payouts.gift.copy')}
          onPress={() => copy(code)}
        />
      )}
      {link && (
        <Button
          look={code ? 'outline' : 'main'}
          icon="open-in-new"
          label={t('payouts.gift.open')}
          onPress={() => openLink(link)}
        />
      )}
      <Label variant="note" tone="muted" center>
        {t('payouts.news.giftReady.detail')}
      </Label>
    </>
  );

  return (
    <Sheet
      title={t('payouts.news.giftReady.title')}
      onClose={onClose}
      footer={footer}
    >
      <RequestStages request={request} />
      <Voucher stub={stub}>
        <RequestPicture request={request} size={44} />
        <Label variant="balance" numberOfLines={1} adjustsFontSizeToFit>
          {faceValue(request.fiatAmount)}
        </Label>
        <Label variant="note" tone="muted" center>
          {request.title} · {request.card?.countryName}
        </Label>
      </Voucher>
    </Sheet>
  );
};

export default VoucherSheet;
