import { render } from 'preact';
import './styles/theme.css';
import './styles/base.css';
import './styles/layout.css';
import './styles/status.css';
import './styles/details.css';
import './styles/map-panel.css';
import { ExpiredSelfie } from './components/expired-selfie.component.tsx';
import { LivePage } from './components/live-page.component.tsx';

render(
  location.pathname.startsWith('/s/') ? (
    <ExpiredSelfie />
  ) : (
    <LivePage sharePath={location.pathname} />
  ),
  document.getElementById('root')!,
);
