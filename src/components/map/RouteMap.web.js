import isEqual from 'lodash/isEqual.js';
import { memo } from 'react';
import { SvgMap } from './SvgMap.js';

export const RouteMap = memo(SvgMap, isEqual);
