import { getPolicies } from '@glowworm/domain/policies';
import { DELETION_PAGE, getDeletionView } from './deletionPage.js';
import { renderPage } from './template.js';

const RESPONSE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'",
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
};

const HOME_PAGE = {
  slug: '',
  title: 'A quiet place to say how it is',
  sections: [{ paragraphs: ['No names. No followers. Five thoughts a day.'] }],
};
const NOT_FOUND_PAGE = {
  title: 'Page not found',
  sections: [{ paragraphs: ['Choose one of the pages above.'] }],
};

export async function servePage(context, request, response) {
  const slug = request.path.split('/').at(-1);
  const policies = getPolicies(context.settings.contactEmail);
  const view =
    slug === DELETION_PAGE.slug
      ? await getDeletionView(context, request)
      : [HOME_PAGE, ...policies].find((page) => page.slug === slug);

  // Links are relative because the function cannot see its own URL, which ends in "/pages".
  const links = [...policies, DELETION_PAGE].map((page) => ({
    href: slug === HOME_PAGE.slug ? `pages/${page.slug}` : page.slug,
    label: page.title,
    isCurrent: page.slug === slug,
  }));
  response
    .status(view ? 200 : 404)
    .set(RESPONSE_HEADERS)
    .send(renderPage({ ...(view ?? NOT_FOUND_PAGE), links }));
}
