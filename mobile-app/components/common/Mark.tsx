import type { ReactNode } from 'react';
import { SvgXml } from 'react-native-svg';
import { MARK_SVG } from '../../design-system/mark';

export function Mark({ size }: { size: number }): ReactNode {
  return <SvgXml xml={MARK_SVG} width={size} height={size} />;
}
