import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Me } from '../../../contract/accounts/schemas';
import Chip from '../../components/Chip';
import Column from '../../components/Column';
import Disc from '../../components/Disc';
import FigureRow from '../../components/FigureRow';
import Label from '../../components/Label';
import { useFormat } from '../../libs/hooks/useFormat';
import { useUnit } from '../../libs/hooks/useUnit';
import NameSheet from '../Settings/NameSheet';

interface ProfileProps {
  me: Me;
}

const Profile: React.FC<ProfileProps> = ({ me }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const unit = useUnit();
  const [renaming, setRenaming] = useState(false);
  return (
    <Column gap="s">
      <Column align="center">
        <Disc name={me.displayName} size={80} />
      </Column>
      <Column>
        <Label role="heading" variant="heading" ownDirection center>
          {me.displayName}
        </Label>
        <Column align="center">
          <Chip
            icon="pencil-outline"
            label={t('accounts.more.editName')}
            onPress={() => setRenaming(true)}
          />
        </Column>
      </Column>
      <FigureRow
        figures={[
          {
            value: unit.amount(me.lifetimeCoins),
            label: t('accounts.more.earned'),
          },
          {
            value: format.number(me.streakDays),
            label: t('accounts.more.streak'),
          },
          { value: format.number(me.vipTier), label: t('accounts.more.tier') },
        ]}
      />
      <NameSheet
        name={me.displayName}
        open={renaming}
        onClose={() => setRenaming(false)}
      />
    </Column>
  );
};

export default Profile;
