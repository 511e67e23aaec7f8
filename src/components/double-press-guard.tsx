import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { useServices } from '../services/services-context';
import { layout } from './layout';

const DOUBLE_PRESS_WINDOW_MS = 300;

/**
 * Absorbs touches briefly after it mounts. Start set, End set, Skip and Next set follow each other in the
 * same position, so the second press of a double press would otherwise trigger the next one.
 */
export function DoublePressGuard() {
  const { clock } = useServices();
  const [isActive, setIsActive] = useState(true);
  useEffect(() => clock.setTimeout(() => setIsActive(false), DOUBLE_PRESS_WINDOW_MS), [clock]);
  return isActive && <View collapsable={false} style={layout.overlay} />;
}
