import { StyleSheet } from 'react-native';
import Coin from '../../assets/imgs/coin.svg';
import { useUnit } from '../libs/hooks/useUnit';
import { typeScale, type TypeVariant } from '../libs/theme';
import Label from './Label';
import Row from './Row';

interface AmountProps {
  coins: number;
  variant?: TypeVariant;
}

/** A sum in the member's unit, behind the coin when that unit is coins. */
const Amount: React.FC<AmountProps> = ({ coins, variant = 'control' }) => {
  const unit = useUnit();
  const size = Math.max(16, Math.round(typeScale[variant].fontSize * 0.8));
  return (
    <Row
      accessible
      role="img"
      style={styles.amount}
      aria-label={unit.worded(coins)}
      gap={variant === 'balance' ? 's' : 'xs'}
    >
      {unit.isCoins && <Coin width={size} height={size} />}
      <Label
        variant={variant}
        weight="bold"
        numberOfLines={1}
        adjustsFontSizeToFit
        tabular={variant === 'balance'}
      >
        {unit.amount(coins)}
      </Label>
    </Row>
  );
};

const styles = StyleSheet.create({ amount: { maxWidth: '100%' } });

export default Amount;
