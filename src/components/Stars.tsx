import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import IconButton from './IconButton';
import Row from './Row';

interface StarsProps {
  value: number | null;
  onChange(stars: number): void;
}

const Stars: React.FC<StarsProps> = ({ value, onChange }) => {
  const { t } = useTranslation();
  return (
    <Row gap="xs" style={styles.row}>
      {[1, 2, 3, 4, 5].map(stars => {
        const lit = stars <= (value ?? 0);
        return (
          <IconButton
            key={stars}
            icon={lit ? 'star' : 'star-outline'}
            tone={lit ? 'brand' : 'muted'}
            size={32}
            label={t('common.starsOfFive', { stars })}
            onPress={() => onChange(stars)}
          />
        );
      })}
    </Row>
  );
};

const styles = StyleSheet.create({ row: { justifyContent: 'center' } });

export default Stars;
