import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../theme';
import { Backdrop, Stroke } from './parts.illustration';
import { Skyline } from './street-parts.illustration';

export function VehicleScene(): ReactElement {
  const { blue, far, navy, near, white, yellow } = useTheme().artColors;
  return (
    <Backdrop>
      <Skyline x={0} y={52} />
      <Rect x={-90} y={52} width={180} height={40} fill={near} />
      <Stroke d="M-42 40V54M42 40V54" stroke={navy} strokeWidth={20} />
      <Stroke d="M-64-10H-54M54-10H64" stroke={blue} strokeWidth={10} />
      <Path d="M-50-6L-40-36Q-37-44-28-44H28Q37-44 40-36L50-6Z" fill={blue} />
      <Rect x={-60} y={-10} width={120} height={56} rx={16} fill={blue} />
      <Path d="M-39-11L-32-32Q-31-35-27-35H27Q31-35 32-32L39-11Z" fill={far} />
      <Circle cx={-41} cy={11} r={9} fill={yellow} />
      <Circle cx={41} cy={11} r={9} fill={yellow} />
      <Rect x={-26} y={18} width={52} height={19} rx={4} fill={white} />
      <Stroke d="M-17 27.5H-3M6 27.5H17" stroke={navy} strokeWidth={4.5} />
    </Backdrop>
  );
}
