import { useState } from 'react';
import Mark from '../../../assets/logos/mark.svg';
import ClockPanel from './ClockPanel';
import Glyph from './Glyph';
import LoginsPanel from './LoginsPanel';
import MailPanel from './MailPanel';
import PartnerPanel from './PartnerPanel';
import Phone from './Phone';
import { useAccount } from './server';

const Console: React.FC = () => {
  const account = useAccount();
  const [launch, setLaunch] = useState<{ count: number; token?: string }>({
    count: 0,
  });
  // On a narrow window the app fills it, and the console slides over on demand.
  const [inFront, setInFront] = useState(false);

  const startNewPhone = (token?: string): void => {
    sessionStorage.clear();
    setLaunch(({ count }) => ({ count: count + 1, token }));
    setInFront(false);
  };

  return (
    <main>
      <Phone key={launch.count} token={launch.token} />
      <div className="console" data-in-front={inFront}>
        <header>
          <h1>
            <Mark width={36} height={36} aria-hidden />
            <span>
              say<b>worth</b>
            </span>
          </h1>
          <p>
            The real app and server, with stand-ins for partners and mail. Sign
            up with any address, or pick a test login.
          </p>
        </header>
        <LoginsPanel account={account} onChoose={startNewPhone} />
        <MailPanel />
        <PartnerPanel key={account?.id} account={account} />
        <ClockPanel />
      </div>
      <button
        className="console-tab"
        aria-label="Console"
        aria-expanded={inFront}
        onClick={() => setInFront(!inFront)}
      >
        <Glyph name={inFront ? 'close' : 'tune-variant'} />
        Console
      </button>
    </main>
  );
};

export default Console;
