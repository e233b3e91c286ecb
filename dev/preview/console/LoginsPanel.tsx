import { useMutation } from '@tanstack/react-query';
import type { IconName } from '../../../src/components/Icon';
import { TEST_LOGINS, devRoutes, type TestLogin } from '../../routes.contract';
import Glyph from './Glyph';
import Panel from './Panel';
import { call, type Account } from './server';

interface LoginsPanelProps {
  account: Account | null | undefined;
  onChoose(token?: string): void;
}

interface Choice {
  name: string;
  about: string;
  icon: IconName;
  login?: TestLogin;
}

const CHOICES: Choice[] = [
  { name: 'Newcomer', about: 'Signed out', icon: 'account-plus-outline' },
  {
    name: 'Member',
    about: 'A month in',
    icon: 'account-star-outline',
    login: TEST_LOGINS.member,
  },
  {
    name: 'Agent',
    about: 'Answers tickets',
    icon: 'face-agent',
    login: TEST_LOGINS.agent,
  },
  {
    name: 'Moderator',
    about: 'Looks after chat',
    icon: 'shield-account-outline',
    login: TEST_LOGINS.moderator,
  },
];

const LoginsPanel: React.FC<LoginsPanelProps> = ({ account, onChoose }) => {
  const { mutate: choose, error } = useMutation({
    mutationFn: async (body: TestLogin | undefined) =>
      onChoose(body && (await call(devRoutes.testLogin, { body })).token),
  });
  return (
    <Panel
      icon="account-switch-outline"
      title="Test logins"
      error={error}
      note={
        <a href="/" target="_blank" rel="noreferrer">
          Open a second phone
        </a>
      }
    >
      <div className="logins">
        {CHOICES.map(({ name, about, icon, login }) => (
          <button
            key={name}
            aria-pressed={account?.email === login?.email}
            onClick={() => choose(login)}
          >
            <Glyph name={icon} />
            {name}
            <small>{about}</small>
          </button>
        ))}
      </div>
    </Panel>
  );
};

export default LoginsPanel;
