import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';
import { formatPhoneNumber } from '../../src/core/domain';
import type { DevApi, DevEnvironment } from '../dev-api';
import logoUrl from '../logo.svg';
import type { Simulator } from '../simulator/simulator';
import { MessagesCard } from './messages-card.component';
import { NotificationsCard } from './notifications-card.component';
import { PermissionsCard } from './permissions-card.component';
import { PhoneFrame, useIsWideWindow } from './phone-frame.component';
import { SimulatorCard } from './simulator-card.component';
import './preview.css';

const panelQueryClient = new QueryClient();

interface PreviewPageProps {
  simulator: Simulator;
  devApi: DevApi;
  environment: DevEnvironment;
}

export function PreviewPage({
  simulator,
  devApi,
  environment,
  children,
}: PropsWithChildren<PreviewPageProps>): ReactElement {
  const isWideWindow = useIsWideWindow();

  return (
    <div className={isWideWindow ? 'preview is-wide' : 'preview'}>
      <PhoneFrame>{children}</PhoneFrame>
      {isWideWindow && (
        <aside className="panel">
          <div className="panel-column">
            <header className="panel-heading">
              <img src={logoUrl} alt="" />
              <div>
                <h1>Waylight preview</h1>
                <p className="hint">
                  The phone app, with simulated hardware. Sign in as{' '}
                  <strong>
                    {formatPhoneNumber(environment.testPhoneNumber)}
                  </strong>{' '}
                  or with any new number; the code appears under Messages.
                </p>
              </div>
            </header>
            <SimulatorCard simulator={simulator} />
            <PermissionsCard store={simulator.store} />
            <NotificationsCard simulator={simulator} />
          </div>
          <div className="panel-column">
            <QueryClientProvider client={panelQueryClient}>
              <MessagesCard devApi={devApi} />
            </QueryClientProvider>
          </div>
        </aside>
      )}
    </div>
  );
}
