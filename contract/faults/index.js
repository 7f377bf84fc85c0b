// Words a content fault. The desk's page loads these files as they are, so they import no library.
//
// A fault is `{ code, values, outcome }` and where it lies: any of `file`, `line`, and either a `field` as the
// file names it or a `part` of the file, such as its name or its size. `outcome` is what becomes of the line.
import { english } from './english.js';
import { spanish } from './spanish.js';

const catalogueFor = (language) => (language === 'es' ? spanish : english);

const fill = (template, values) =>
  template.replace(/\{\{(\w+)\}\}/g, (_, name) => [values[name]].flat().join(', '));

export function describeCause({ code, values = {}, outcome }, language) {
  const { causes, outcomes } = catalogueFor(language);
  return [fill(causes[code], values), outcomes[outcome]].filter(Boolean).join('. ');
}

/** Such as `jackpot.yaml: amount: “1.500” can be read two ways; write 1500 or 1.50`. */
export function describeFault(fault, language) {
  const catalogue = catalogueFor(language);
  const place = [
    fault.file,
    fault.line && fill(catalogue.line, fault),
    catalogue.parts[fault.part],
    fault.field,
  ];
  return [...place.filter(Boolean), describeCause(fault, language)].join(': ');
}
