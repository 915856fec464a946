import { html } from "../html";
import { createFileName, serializeDocument } from "../print-document";

it("escapes every HTML metacharacter in a string", () => {
  expect(html`<p>${`<img src=x> & "Bob's"`}</p>`.markup).toBe(
    "<p>&lt;img src=x&gt; &amp; &quot;Bob&#39;s&quot;</p>",
  );
});

it("inserts nested templates without escaping them twice", () => {
  expect(html`<p>${["A & B", "C"].map((name) => html`<b>${name}</b>`)}</p>`.markup).toBe(
    "<p><b>A &amp; B</b><b>C</b></p>",
  );
});

it("omits false and null, and keeps zero", () => {
  expect(html`${false}${null}${0}`.markup).toBe("0");
});

it("escapes the title of a document", () => {
  const document = { title: "</title><b>", paperSize: "a4", styles: "", pages: [] };
  expect(serializeDocument(document, { title: "", mono: "" })).toContain("&lt;/title&gt;&lt;b&gt;");
});

it.each([
  ["Günther record", "Günther-record.pdf"],
  ["../Nyx #1? 100% record", "Nyx-1-100-record.pdf"],
  ["a".repeat(80), `${"a".repeat(60)}.pdf`],
])("turns the title %s into a file name", (title, expectedName) => {
  expect(createFileName(title, "pdf")).toBe(expectedName);
});
