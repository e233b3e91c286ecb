import { shootReadStates } from '../read-states';
import type { Scene, Take } from '../scene';

const openOffers = async ({ tap }: Take): Promise<void> => {
  await tap('common.tabs.Earn');
  await tap('common.earn.offers');
};

const openOffer = ({ page }: Take, name: string): Promise<void> =>
  page.getByRole('button', { name }).click();

export const offerScenes: Scene[] = [
  {
    name: 'offers',
    play: async take => {
      const { page, tap, shoot } = take;
      await openOffers(take);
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
  {
    name: 'offers-states',
    play: async take => {
      const empty = { items: [], nextCursor: null, startedCount: 0 };
      await shootReadStates(take, {
        screen: 'offers',
        reads: /\/offers$/,
        empty,
        open: () => openOffers(take),
      });
      await shootReadStates(take, {
        screen: 'offers-mine',
        reads: /\/offer-clicks$/,
        empty,
        open: () => openOffers(take).then(() => take.tap('offers.mine')),
      });
    },
  },
  {
    name: 'offers-offline',
    play: async take => {
      const { page, t, shoot } = take;
      await openOffers(take);
      await page
        .getByText(t('offers.categories.signups'), { exact: true })
        .first()
        .click();
      await openOffer(take, 'Stridely');
      await page.getByText(t('offers.creditsAfter')).waitFor();
      await page.context().setOffline(true);
      await page.getByRole('status').last().waitFor();
      await shoot('offer-detail-offline');
    },
  },
];
