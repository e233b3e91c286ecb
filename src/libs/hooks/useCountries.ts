import type { UseQueryResult } from '@tanstack/react-query';
import { accountRoutes } from '../../../contract/accounts/routes';
import type { NamedCountry } from '../../../contract/accounts/schemas';
import type { Page } from '../../../contract/common';
import { useApi } from './useApi';
import { useLanguage } from './useLanguage';

/** The server names them, since Hermes has no `Intl.DisplayNames`. */
export const useCountries = (): UseQueryResult<Page<NamedCountry>> =>
  useApi(
    accountRoutes.countries,
    { query: { language: useLanguage() } },
    { keepOffline: true, keepPrevious: true },
  );

export const useCountryName = (code: string | undefined): string | undefined =>
  useCountries().data?.items.find(country => country.code === code)?.name;
