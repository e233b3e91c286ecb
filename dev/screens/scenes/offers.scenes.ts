import type { Scene, Take } from '../scene';
import { goToTab } from '../steps';

const openOffer = ({ page }: Take, name: string): Promise<void> =>
  page.getByRole('button', { name }).click();

export const offerScenes: Scene[] = [
  {
    name: 'offers',
    play: async take => {
      const { page, tap, shoot } = take;
      await goToTab(take, 'Earn', 'offers');
      await shoot('offers');
      await tap('offers.offerwall');
      await page.getByRole('dialog').waitFor();
      await shoot('offers-offerwall');
      await tap('common.done');

      await openOffer(take, 'Wavelength');
      await shoot('offer-detail');
      await tap('common.back');
      await tap('offers.mine');
      await shoot('offers-mine');
      await openOffer(take, 'Jigsaw Harbor');
      await shoot('offer-detail-started');
      await tap('offers.missing');
      await shoot('offer-detail-claim');
    },
  },
];
