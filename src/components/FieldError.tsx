import { useAnnouncement } from '../libs/hooks/useAnnouncement';
import Label from './Label';

interface FieldErrorProps {
  /** Without one, nothing shows. */
  error: string | false | undefined;
  center?: boolean;
}

const FieldError: React.FC<FieldErrorProps> = ({ error, center }) => {
  useAnnouncement(error);
  return error ? (
    <Label role="alert" variant="note" tone="bad" center={center}>
      {error}
    </Label>
  ) : null;
};

export default FieldError;
