import { Router } from 'express';
import { standInPage } from './page';
import type { StandIn } from './stage';

/** Where the privacy and terms links lead when there is no operator's site. */
export const createLegalPages = (): StandIn => ({
  router: Router().get('/legal/:page', (request, response) => {
    const [title, setting] =
      request.params.page === 'terms'
        ? ['Terms', 'TERMS_URL']
        : ['Privacy', 'PRIVACY_URL'];
    response.send(
      standInPage(
        title,
        '#1A1A1A',
        `<p>In production this link opens the operator's own page, named by ${setting}.</p>`,
      ),
    );
  }),
});
