import { fillHall } from '../../sample-data/simulated-hall';
import { createSamplePhoto } from '../browser-photo-library';
import { getPreviewHost } from '../preview-host';
import { SelectControl } from './SelectControl';

const createPhoto = async (phoneIndex: number) =>
  phoneIndex % 3 === 2 ? undefined : createSamplePhoto(phoneIndex + 3);

function setPhoneCount(phoneCount: number) {
  const host = getPreviewHost();
  host.hallPhones = host.hallPhones.then(async (previousPhones) => {
    for (const { nearby } of previousPhones) nearby.stop();
    const phones = await fillHall(host.world, { phoneCount, createPhoto });
    // They only answer: 60 phones that scan each other would overload the page's one thread.
    for (const { nearby } of phones) nearby.discovery.stop();
    return phones;
  });
}

/** Fills the simulated hall with discoverable phones that have no frame of their own. */
export function HallControls() {
  return (
    <SelectControl
      label="Other people nearby"
      options={['0', '5', '20', '60']}
      onChange={(phoneCount) => setPhoneCount(Number(phoneCount))}
    />
  );
}
