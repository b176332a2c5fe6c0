export const moderation = {
  reasons: {
    unclear_photos: 'Weka picha zinazoonyesha vizuri ndani ya nyumba.',
    not_own_photos: 'Tumia picha zako mwenyewe za nyumba hii.',
    wrong_costs: 'Kagua kodi na deposit.',
    wrong_pin: 'Sogeza pini hadi mahali nyumba iko.',
    unconfirmed_contacts: 'Hatukuweza kuthibitisha namba za simu.',
    scam: 'Tangazo hili linaonekana kuwa la utapeli.',
    already_let: 'Nyumba hii imechukuliwa tayari.',
    copied_photos: 'Picha hizi ni za nyumba nyingine.',
    fake_listings: 'Uliweka matangazo yasiyo ya kweli.',
    advance_payment: 'Uliitisha pesa kabla mteja aone nyumba.',
    upheld_reports: 'Ripoti kadhaa kuhusu matangazo yako zilithibitishwa kuwa za kweli.',
    inherited_suspension: 'Akaunti ya awali yenye namba hii ilisimamishwa.',
    payment_reversed: 'M-Pesa ilifanya reversal ya malipo haya, kwa hivyo pesa zilirudi kwa namba iliyolipa.',
    refund_returned: 'Pesa tulizokurudishia zilirudishwa kwetu na M-Pesa. Tutazituma tena.',
  },
} as const;
