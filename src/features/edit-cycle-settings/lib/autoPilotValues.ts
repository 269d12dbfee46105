import type {Schemas} from '../../../shared/api';

const DEFAULT_REST_INTERVAL = 4;

/** The form keeps an interval while rests are off, so that switching them back on restores it. */
export interface AutoPilotValues
  extends Required<Schemas['AutoPilotSettings']> {
  hasRests: boolean;
}

export function toAutoPilotValues({
  restInterval,
  ...settings
}: Schemas['AutoPilotSettings']): AutoPilotValues {
  return {
    ...settings,
    hasRests: restInterval !== undefined,
    restInterval: restInterval ?? DEFAULT_REST_INTERVAL,
  };
}

export function toAutoPilotSettings({
  hasRests,
  restInterval,
  ...settings
}: AutoPilotValues): Schemas['AutoPilotSettings'] {
  return {...settings, restInterval: hasRests ? restInterval : undefined};
}
