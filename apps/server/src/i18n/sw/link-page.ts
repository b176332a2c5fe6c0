export const linkPage = {
  title: 'Jibu lako',
  back: 'Rudi',
  unknown: {
    title: 'Link hii haijakamilika au ni ya zamani',
    detail: 'Fungua SMS tena ubonyeze link yote. Kama SMS imekuja vipande viwili, subiri vyote vifike.',
  },
  expired: {
    title: 'Muda wa link hii umeisha',
    detail: 'Hakuna kilichobadilishwa. Tutakutumia SMS mpya tukihitaji jibu lako.',
  },
  failure: { title: 'Kuna tatizo', detail: 'Rudi, angalia ukurasa, kisha ujaribu tena.' },
} as const;
