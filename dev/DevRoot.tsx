import { AppRoot } from '@/AppRoot';
import type { Services } from '@/services/services';
import { useEffect, useState, type ReactElement } from 'react';

import { createDevServices } from './createDevServices';
import { DevFrame } from './DevFrame';
import { consumeDevOptions, type DevOptions } from './devOptions';

const initialOptions = consumeDevOptions();

/** Runs the app on stand-ins, and relaunches it whenever a dev option changes. */
export function DevRoot(): ReactElement {
  const [options, setOptions] = useState(initialOptions);
  const [launch, setLaunch] = useState<{ options: DevOptions; services: Services }>();

  useEffect(() => {
    void createDevServices(options).then((services) => {
      // The benchmark subtracts the time that seeding took.
      performance.mark('servicesReady');
      setLaunch({ options, services });
    });
  }, [options]);

  return (
    <DevFrame
      options={options}
      onChange={(patch) =>
        setOptions({ ...options, scenario: undefined, premium: undefined, ...patch })
      }
    >
      {launch?.options === options && <AppRoot services={launch.services} />}
    </DevFrame>
  );
}
