import type { ReactElement } from 'react';
import { Image } from 'react-native';

import logo from '../../../../assets/icon.png';

export function Logo(): ReactElement {
  return (
    <Image aria-hidden alt="" source={logo} style={{ width: 44, height: 44, borderRadius: 12 }} />
  );
}
