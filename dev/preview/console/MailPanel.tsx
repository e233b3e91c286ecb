import { useMutation, useQuery } from '@tanstack/react-query';
import { devRoutes, type ReceivedMail } from '../../routes.contract';
import Glyph from './Glyph';
import Panel from './Panel';
import { call } from './server';

const MOST_SHOWN = 50;

const Mail: React.FC<ReceivedMail> = ({ to, subject, text }) => {
  const code = /^\d{6}$/m.exec(text)?.[0];
  const copy = useMutation({
    mutationFn: (digits: string) => navigator.clipboard.writeText(digits),
  });
  return (
    <li>
      <details>
        <summary>
          <bdi>{subject}</bdi>
          <small>To {to}</small>
        </summary>
        <p dir="auto">{text.trim()}</p>
      </details>
      {code && (
        <button
          className="code"
          aria-label={`Copy the code ${code}`}
          onClick={() => copy.mutate(code)}
        >
          {code}
          <Glyph name={copy.isSuccess ? 'check' : 'content-copy'} />
        </button>
      )}
    </li>
  );
};

const MailPanel: React.FC = () => {
  const { data } = useQuery({
    queryKey: ['mail'],
    queryFn: () => call(devRoutes.mail),
  });
  const mails = data?.items ?? [];
  return (
    <Panel
      icon="email-outline"
      title="Mailbox"
      note="Nothing leaves this computer"
    >
      <ul className="mails" aria-live="polite">
        {mails
          .map((mail, place) => <Mail key={place} {...mail} />)
          .slice(-MOST_SHOWN)
          .reverse()}
        {mails.length === 0 && (
          <li className="no-mail">
            Sign-in codes and other mail appear here as they are sent.
          </li>
        )}
      </ul>
    </Panel>
  );
};

export default MailPanel;
