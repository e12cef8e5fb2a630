import axios, { HttpStatusCode, isAxiosError, isCancel } from 'axios';
import { uniqBy } from 'es-toolkit';
import { z, ZodError } from 'zod';
import { parseBarcode } from '../../domain/nutrition/foodId';
import type { BuildConfig } from '../BuildConfig';
import { FOOD_SEARCH_TIMEOUT_MS, type FoodSearch, type FoodSearchFailure } from './FoodSearch';
import { parseProduct } from './parseProduct';

interface OpenFoodFactsOptions extends Pick<BuildConfig, 'version' | 'contactAddress'> {
  /** The full-text search service. */
  searchBaseUrl: string;
  /** The product API, which also hosts the legacy search. */
  productBaseUrl: string;
  /** Covers a search and its fallback together. */
  timeoutMs?: number;
}

type FetchJson = (url: string, parameters?: Record<string, string | number>) => Promise<unknown>;

const PAGE_SIZE = 30;
const LANGUAGES = ['en', 'de', 'es', 'fr', 'it', 'nl', 'pt'];
const FIELDS = [
  'code',
  'product_name',
  ...LANGUAGES.map(language => `product_name_${language}`),
  'brands',
  'nutriments',
  'serving_size',
  'serving_quantity',
  'serving_quantity_unit',
].join(',');
const LUCENE_SYNTAX_PATTERN = /[\s+\-=&|<>!(){}[\]^"~*?:\\/]+/g;
const BUSY_STATUSES = [HttpStatusCode.TooManyRequests, HttpStatusCode.ServiceUnavailable];

const searchReplySchema = z.object({ hits: z.array(z.unknown()) });
const legacySearchReplySchema = z.object({ products: z.array(z.unknown()) });
const productReplySchema = z.object({ product: z.looseObject({}) });

function hasStatus(error: unknown, status: HttpStatusCode): boolean {
  return isAxiosError(error) && error.response?.status === status;
}

function classifyFailure(error: unknown): FoodSearchFailure {
  if (error instanceof ZodError) {
    return 'failed';
  }
  if (!isAxiosError(error)) {
    throw error;
  }
  if (error.response) {
    return BUSY_STATUSES.includes(error.response.status) ? 'busy' : 'failed';
  }
  return isCancel(error) ? 'timeout' : 'offline';
}

export function createOpenFoodFactsSearch(options: OpenFoodFactsOptions): FoodSearch {
  const { searchBaseUrl, productBaseUrl, timeoutMs = FOOD_SEARCH_TIMEOUT_MS } = options;
  const client = axios.create({
    headers: { 'User-Agent': `Ironsage/${options.version} (${options.contactAddress})` },
    params: { fields: FIELDS },
  });

  async function fetchByBarcode(barcode: string, fetchJson: FetchJson): Promise<unknown[]> {
    try {
      // Version 3.5 of the API replaces `nutriments`.
      const reply = await fetchJson(`${productBaseUrl}/api/v3/product/${barcode}`);
      return [productReplySchema.parse(reply).product];
    } catch (error) {
      if (hasStatus(error, HttpStatusCode.NotFound)) {
        return [];
      }
      throw error;
    }
  }

  async function fetchByText(query: string, fetchJson: FetchJson): Promise<unknown[]> {
    // The search service parses Lucene syntax, whose AND, OR and NOT are uppercase.
    const terms = query.toLowerCase().replace(LUCENE_SYNTAX_PATTERN, ' ').trim();
    if (terms === '') {
      return [];
    }
    try {
      const parameters = { q: terms, langs: LANGUAGES.join(','), page_size: PAGE_SIZE };
      return searchReplySchema.parse(await fetchJson(`${searchBaseUrl}/search`, parameters)).hits;
    } catch (error) {
      if (isCancel(error) || hasStatus(error, HttpStatusCode.TooManyRequests)) {
        throw error;
      }
      // The search service has long outages.
      const reply = await fetchJson(`${productBaseUrl}/cgi/search.pl`, {
        search_terms: terms,
        search_simple: 1,
        action: 'process',
        json: 1,
        page_size: PAGE_SIZE,
      });
      return legacySearchReplySchema.parse(reply).products;
    }
  }

  return {
    async search(query) {
      const controller = new AbortController();
      const timeout = setTimeout(() => controller.abort(), timeoutMs);
      const fetchJson: FetchJson = async (url, params) =>
        (await client.get<unknown>(url, { params, signal: controller.signal })).data;
      try {
        const barcode = parseBarcode(query);
        const products = await (barcode
          ? fetchByBarcode(barcode, fetchJson)
          : fetchByText(query, fetchJson));
        const foods = products.flatMap(product => parseProduct(product) ?? []);
        return { status: 'completed', foods: uniqBy(foods, food => food.foodId) };
      } catch (error) {
        return { status: classifyFailure(error) };
      } finally {
        clearTimeout(timeout);
      }
    },
  };
}
