import { Router } from 'express';
import { idParams } from '../../../contract/common';
import { finishPath } from '../../../contract/surveys/attempts';
import { parseOrRefuse } from '../../libs/refusal';
import type { Tracker } from './tracker.service';

// The app closes its browser on reaching this page, so it needs no words.
const PAGE = `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Sayworth</title>
<p style="margin-top: 35vh; font: 64px system-ui; text-align: center; color: #FF9500">✓</p>`;

/** Partners send members here. It answers alike for any id, and moves no coins. */
export const finishLinkRouter = (tracker: Tracker): Router =>
  Router().get(finishPath(':id'), async (request, response) => {
    await tracker.noteReturn(
      parseOrRefuse(idParams, request.params, 'path').id,
    );
    response.type('html').send(PAGE);
  });
