/**
 * Runs inside the document, as it loads. It moves what overflows a page to a new one, with the
 * same header and table heading, and numbers the pages. The phones' PDF engines cannot repeat a
 * header or count pages, but both run scripts before they print. A letter's signature takes the
 * last lines with it, so that it never stands alone on a page.
 *
 * It is text because Hermes keeps no function's source, and it must suit Android 7's WebView.
 */
export const PAGINATE = `
function firstBelow(limit, parent) {
  const child = Array.from(parent.children).find(
    (each) => each.getBoundingClientRect().bottom > limit
  );
  if (child && child.matches('div:not(.whole), table, tbody')) {
    return firstBelow(limit, child) || child;
  }
  return child;
}

function withItsHeading(block) {
  const before = block.previousElementSibling;
  if (!before) {
    return withItsHeading(block.parentElement);
  }
  return before.matches('h2, h3, thead') ? withItsHeading(before) : block;
}

function withLastLines(block, page) {
  const lastLines = Array.from(page.querySelectorAll('.fact')).slice(-2);
  return block.matches('.letter > .signature') && lastLines.length > 0 ? lastLines[0] : block;
}

function moveToNewPage(page, start) {
  const table = start.parentElement.closest('table');
  const rest = document.createRange();
  rest.selectNodeContents(page);
  rest.setStartBefore(start);
  const next = page.cloneNode(false);
  next.appendChild(page.querySelector('header').cloneNode(true));
  next.appendChild(rest.extractContents());
  if (table && table.tHead) {
    next.querySelector('table').tHead = table.tHead.cloneNode(true);
  }
  document.body.insertBefore(next, page.nextSibling);
}

const height = Number(document.body.dataset.pageHeight);
const pages = document.getElementsByTagName('section');

Array.from(document.querySelectorAll('p, tr'))
  .filter((block) => block.offsetHeight > height / 2)
  .forEach((block) => block.classList.add('run-on'));

for (let index = 0; index < pages.length; index++) {
  const page = pages[index];
  const block = firstBelow(page.getBoundingClientRect().top + height, page);
  if (block) {
    const start = withItsHeading(withLastLines(block, page));
    if (!start.matches('header + *')) {
      moveToNewPage(page, start);
    }
  }
}

Array.from(pages).forEach((page, index) => {
  page.querySelector('.page-number').textContent = index + 1 + '/' + pages.length;
});
`;

/** The document's security policy lets no other script run. A test gives the new hash after an edit. */
export const PAGINATE_HASH = 'sha256-DBBojF4wG1JakIepK1PzOBp6oathw1kNPLrvOxUFpkk=';
