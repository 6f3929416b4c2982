import { createSearchIndex, normalizePhoneNumber, type Business } from '../core';
import { formatRequestTitle, type ServiceRequest } from './serviceRequest';

function getRequestSearchText(request: ServiceRequest): string {
  const { description, resolution, assigneeName, contactName, contactPhone, contactEmail, details } = request;
  const values = details.map(({ value }) => value).filter((value) => typeof value !== 'boolean');
  const contact = [contactName, contactPhone, contactEmail];
  return [formatRequestTitle(request), description, resolution, assigneeName, ...contact, ...values].join(' ');
}

/** Returns a function that filters `requests` by a query. A phone number matches in any form that people type. */
export function createRequestSearch(
  requests: readonly ServiceRequest[],
  country: Business['country'],
): (query: string) => ServiceRequest[] {
  const searchRequests = createSearchIndex(requests, getRequestSearchText);

  return (query) => {
    const phoneNumber = normalizePhoneNumber(query, country);
    const matches = new Set([...searchRequests(query), ...(phoneNumber ? searchRequests(phoneNumber) : [])]);
    return requests.filter((request) => matches.has(request));
  };
}
