import escapeHtml from "escape-html";

export class Markup {
  constructor(readonly text: string) {}
}

type Piece = Markup | Markup[] | string | false | undefined;

function render(piece: Piece): string {
  if (Array.isArray(piece)) return piece.map(render).join("");
  return piece instanceof Markup ? piece.text : escapeHtml(piece || "");
}

/** A template in which whatever is put in stays text, unless it came from this tag itself. */
export function html(parts: TemplateStringsArray, ...pieces: Piece[]): Markup {
  return new Markup(
    parts.reduce((all, part, position) => all + render(pieces[position - 1]) + part),
  );
}
