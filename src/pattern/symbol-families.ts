/**
 * Chart symbols, grouped into families of similar glyphs. Families and their members are sorted by legibility;
 * large solid glyphs rank lower because they cover the cell's colour. Every symbol is one UTF-16 code unit, is in
 * DejaVu Sans and has no emoji presentation.
 */
export const SYMBOL_FAMILIES: readonly string[] = `
  ✕ж✘χ ○◎◌⊙◔Øσ ★✦✸✪✶ =≡≠≈≑≐≗≙ △▽◁▷◬ /\\∠∡⋰⋱ □❏▭▯⊡ Z2ƵʒΞΣζ +✚†✜‡±✠∓ ♡❥❦♤♧❧
  ↑↓⇑⇓↥↧⇞⇟⇧⇩ S5§$šʂ ◆❖◈⧫⬖⬗⬘⬙ #▦▤▥▧▨ T⊥⊢⊣ŦΓ ●◉◕❂◍ NИŊñŃη %‰⁒℅ ▲◤▼◢◄►◣◥◭◮ H⋕ĦЊ
  ◐◑◒◓◖◗ V∧⊻⊼∀ ?¿ʕ‽⁇ ✿❀❁✤✣ E∃ÉƐ€∈∋ξ ∞∝⋈⧓⧑⧒ KƘҜ @℗ ←→⇐⇒↤↦⇦⇨➔➤
  U∩Ų⊎Ʊ⋓⋒ AÆÅѦȺ ♪♫♩♬♭♮ ◧◩◨◫⬒⬓◪ YΨ¥λɣ⅄ ✱❉✺∗⁂ RЯŘʁ℞ <>≤≥«» MШЩɱ ⊕⊗⊖⊘⊛⊜
  4ЧҶɥ♃ ☾☽☊☋ GĞǤ⅁ ⌂☗⬠ P¶ÞƤρ !¡❢ ⊞⊠⊟▣ LŁ⅃Ľ 7¬⌐ &⅋ BßБЪѢƁ ÷∴∵∷∺∻ WωŴ₩ϖ
  ⚑⚐⚲☈ F₣ℲƑ ✓√∛ D∂Đδðᗡ ◇◊⟠⎔ 3Ҙǯ ☆✧✫✯ JĴɈʝ ΩΦθф C¢ÇƆ⊂⊃⋐⋑ ♜♞♝♛♚ QɊǫ ∥∦¦
  8ȢɤѮ πЛДЏЦ∐ 9ϙƍ ⌘¤⌬♁☿ 6б aæäɐα ♘♖♗♕♔♙ eəëœ ↺↻↶↷ gğɠ ⇄⇅⇇⇈⇉⇊ hħђ ⚂⚁⚃⚄⚅
  mɯɰ₥ ①②③④⑤⑥⑦⑧⑨⑩ rɹř ❶❷❸❹❺❻❼❽❾❿ tŧʇț ◰◱◲◳ f∫∬∮ ☷☱☲☳☴☵☶ dđɖɗ ◴◵◶◷ yÿʎɏ
  ⊏⊐⊓⊔⊑⊒ bƀɓ ⇖⇗⇘⇙ iïɨį []{}⟦⟧ nŉɲ ↰↱↲↳↯ uüʉμ ◸◹◺◿ kʞķ ∿≀≋
  ⋮⋯ ≍≎≏≬ ⊨⊩⊫ ⋉⋊⋋⋌ ⊶⊷⊸ ☥☨ ↝↜↭ ⇠⇡⇢⇣ ⇋↼↾⇂ ⋔⋎⋏ ℵℶ₪ ℓ℘ℑℜ ₮₸₴₹ ლფღ წჯბ ԱԾՃՔՖ ⵣⵟⴼⵒ
`
  .trim()
  .split(/\s+/);
