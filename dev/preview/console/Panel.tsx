import type { IconName } from '../../../src/components/Icon';
import Glyph from './Glyph';

interface PanelProps {
  icon: IconName;
  title: string;
  /** Shown across from the title. */
  note?: React.ReactNode;
  error?: Error | null;
  children: React.ReactNode;
}

const Panel: React.FC<PanelProps> = ({
  icon,
  title,
  note,
  error,
  children,
}) => (
  <section className="panel" aria-label={title}>
    <div className="panel-head">
      <h2>
        <Glyph name={icon} />
        {title}
      </h2>
      <small>{note}</small>
    </div>
    {children}
    {error && <p role="alert">{error.message}</p>}
  </section>
);

export default Panel;
