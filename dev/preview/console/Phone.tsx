import { format } from 'date-fns/format';
import Glyph from './Glyph';
import { useServerTime } from './server';

interface PhoneProps {
  /** Without one, the app opens as this tab left it. */
  token?: string;
}

const Phone: React.FC<PhoneProps> = ({ token }) => {
  const now = useServerTime().data;
  return (
    <div className="phone">
      <iframe
        title="Sayworth"
        src={token ? `/app.html#token=${token}` : '/app.html'}
      />
      <div className="status-bar" aria-hidden>
        <span>{now && format(now, 'H:mm')}</span>
        <span>
          <Glyph name="signal-cellular-3" />
          <Glyph name="wifi" />
          <Glyph name="battery" />
        </span>
      </div>
    </div>
  );
};

export default Phone;
