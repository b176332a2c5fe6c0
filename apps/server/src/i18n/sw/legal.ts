export const legal = {
  precedence: 'Ukurasa huu uko kwa Kiingereza na Kiswahili. Zikitofautiana, maelezo ya Kiingereza ndiyo yatafuatwa.',
  contactUs: 'Wasiliana nasi',

  privacyHtml: `<h2>Tunachoweka</h2>
<ul>
<li>Namba yako ya simu, na jina lako ukitupatia.</li>
<li>Matangazo yako, pamoja na picha, pini za ramani na namba za simu. Tunaondoa data ya mahali iliyofichwa ndani ya kila picha.</li>
<li>Booking zako, namba ya M-Pesa na risiti ya kila malipo, na matatizo na matangazo unayoripoti.</li>
<li>Nyakati za kuona nyumba unazoomba au kujibu, jinsi mambo yalivyoenda, na majibu yako kuhusu nyumba.</li>
<li>Kila namba inayopokea link yetu kwa SMS, ikiwa imefichwa isisomeke, hadi karibu wiki moja baada ya muda wa link kuisha.</li>
<li>Nyumba ulizopenda na maelezo yako binafsi kuzihusu, alert zako, watangazaji uliowaficha na, kwa siku 180, arifa zako.</li>
<li>Maamuzi ya wakaguzi wetu kuhusu matangazo yako, pamoja na namba za simu za tangazo zikiwa zimefichwa zisisomeke, baada ya tangazo kuondolewa au pesa kurudishwa.</li>
<li>Anwani yako ya IP ikiwa imefichwa isisomeke, kwa karibu siku moja baada ya kuomba code ya kuingia au kuweka code isiyo sahihi.</li>
</ul>
<p>Hatukusanyi takwimu za jinsi unavyotumia app wala kuonyesha matangazo ya biashara. Kila kitu kinalindwa kwa encryption kati ya simu yako na server yetu.</p>
<h2>Mtangazaji akiweka namba yako</h2>
<p>Tunakutumia SMS moja yenye link ya kukubali au kuondoa namba yako, na tunaweka jibu lako pamoja na namba ikiwa imefichwa isisomeke.
Ukiiondoa, inatoka kwa matangazo yote ya mtangazaji huyo, hawezi kuiweka tena, na tunaacha kukutumia SMS kuhusu nyumba zake.
Mtangazaji na wakaguzi wetu wanaona jibu lako. Booking iliyokwisha lipiwa inabaki na namba hiyo kama ushahidi, na ni wakaguzi wetu tu wanaoiona.</p>
<h2>Mahali ulipo</h2>
<p>Ukipanga nyumba kwa umbali, simu yako inatuma mahali ilipo kwa makadirio ya karibu mita 100. Hatuweki taarifa hiyo. Mahali pako pa kazi panakadiriwa vivyo hivyo, na tunapaweka tu kwenye alert unayotengeneza.</p>
<h2>Nani anaona nini</h2>
<ul>
<li>Namba za simu na pini kamili ya tangazo zinaonyeshwa tu kwa mtangazaji wake, wakaguzi wetu na watu waliolipa kuhifadhi nyumba hiyo.</li>
<li>Ukihifadhi nyumba, mtangazaji na watu waliotajwa kwenye tangazo wanapata jina lako, namba ya booking, wakati itakapoisha na wakati wako wa kuona nyumba.
Wanapata pia namba yako ya simu, kama app ilikuambia hivyo ukilipa au ukichagua wakati. Ukisema umechukua nyumba, tunawaambia.</li>
<li>Majibu yako kuhusu nyumba yanaonyeshwa kwa kila mtu kama idadi tu, pamoja na tarehe ya jibu la mwisho, bila jina lako.</li>
<li>Tangazo linaonyesha mtangazaji alijiunga lini, na booking zake ngapi za karibuni zilijibiwa.</li>
<li>Ukiripoti tatizo, mtangazaji anaona jina lako na sababu uliyochagua, lakini si maelezo yako. Ni wakaguzi wetu tu wanaoona jibu la mtangazaji.</li>
<li>Wakaguzi wetu wanaona majina, namba, malipo na historia ya kuona nyumba ili waamue malalamiko na warudishe pesa.</li>
<li>Safaricom inapata namba inayolipa. Kampuni inayotuma SMS zetu inapata namba za wanaotumiwa SMS, na ujumbe wenyewe.</li>
<li>Kampuni inayotupatia ramani inaona anwani yako ya IP na sehemu ya ramani unayofungua.</li>
<li>Yeyote aliye na link ya nyumba anaona tangazo lake, bila namba za simu wala pini kamili ya ramani. Link ya kulinganisha nyumba haina maelezo yako wala mahali pako pa kazi.</li>
</ul>
<h2>Unachoweza kuchagua</h2>
<p>Kwenye Akaunti unaweza kubadilisha jina lako, kudownload data yako na <a href="/legal/delete-account?lang=sw">kuifuta</a>.</p>`,

  retentionHtml: `<h2>Kinachobaki ukifuta data yako</h2>
<ul>
<li>Kiasi, tarehe na risiti ya M-Pesa ya kila malipo, na nyakati na matokeo ya kuona nyumba hiyo, bila jina wala namba yako, kwa ajili ya hesabu zetu.</li>
<li>Namba iliyolipa, hadi malipo ambayo hayajathibitishwa au pesa za kurudishwa zikamilike. Kama haikuwa namba yako, inabaki pia kwa karibu lisaa limoja baada ya ombi la malipo.</li>
<li>Ushahidi wa malalamiko ambayo hayajaamuliwa, hadi yaamuliwe, na kwa siku zisizozidi 30.</li>
<li>Kwa mwaka mmoja, namba yako ikiwa imefichwa isisomeke, ikihusishwa na maombi yako ya mwisho ya malipo, matokeo ya malalamiko yako na
maamuzi yetu kuhusu matangazo yako. Namba hiyo ikijisajili tena, vikomo vyake vinaendelea na wakaguzi wetu wanaona historia hiyo.</li>
<li>Kwa mwaka mmoja, namba za simu za tangazo lako lililoondolewa au lililosababisha pesa kurudishwa, na za waliokataa uziweke, zikiwa zimefichwa zisisomeke.</li>
<li>Namba yako ikiwa imefichwa isisomeke, kwa muda wote ambao imesimamishwa.</li>
<li>Backup zetu, kwa chini ya siku 30. Tukirejesha backup, tunafuta data yako tena.</li>
</ul>
<p>Kama mtu mwingine aliweka namba yako kwenye tangazo lake, iondoe kwa link iliyo kwa SMS yetu, au tuandikie na tutahakikisha imeondolewa.</p>`,

  deletionHtml: `<ol>
<li>Fungua House Hunting na uingie kwa namba yako.</li>
<li>Fungua Akaunti, bonyeza Futa data yangu kisha uthibitishe.</li>
</ol>
<p>Unatolewa kwenye akaunti katika simu zote, matangazo yako yanaondoka kwenye app na booking zako zinaisha papo hapo. Ndani ya lisaa limoja tunafuta
maelezo yako, matangazo, namba za simu, picha, arifa, nyumba ulizopenda na alert. Haziwezi kurudishwa.</p>
<p>Kama huwezi kutumia app, tuandikie.</p>`,

  termsHtml: `<h2>Unachopata kwa ada</h2>
<p>Ada ya booking ya {{fee}} inakuhifadhia nyumba kwenye app kwa masaa {{hours}} na kukuonyesha
namba zake za simu, pini kamili na maelekezo. Si kodi wala deposit, na sisi si sehemu ya mkataba wako wa kukodi nyumba.
Usitume kamwe deposit ya nyumba ambayo hujaona. <a href="/legal/refunds?lang=sw">Sera yetu ya kurudishiwa pesa</a> inaeleza ni lini unarudishiwa ada.</p>
<h2>Maana ya Imethibitishwa</h2>
<p>Mkaguzi wetu alikagua picha, kodi, pini na namba za simu za tangazo kabla lionekane kwenye app. Hatutembelei nyumba.</p>
<h2>Ukitangaza nyumba</h2>
<ul>
<li>Tangaza tu nyumba zilizo wazi ambazo una ruhusa ya kukodisha, kwa picha zake halisi na gharama zake za kweli.</li>
<li>Weka tu namba za watu waliokubali kuwekwa kwenye tangazo.</li>
<li>Nyumba ikihifadhiwa, mwekee aliyeihifadhi hadi booking iishe.</li>
<li>Mjibu, na umwonyeshe nyumba bila kumwitisha ada ya kuiona.</li>
</ul>
<p>Masharti haya yakivunjwa, tunaweza kukataa au kuondoa tangazo, na kumsimamisha mtangazaji.</p>`,

  refundsHtml: `<h2>Kama nyumba ina tatizo</h2>
<p>Kama ilikuwa imechukuliwa tayari, haiko kama ilivyotangazwa, namba zake za simu si sahihi, hakuna anayejibu au kufika kukuonyesha, au umeitishwa ada ya kuiona, fungua booking na ubonyeze Ripoti tatizo ndani ya
masaa {{hours}} tangu ulipe. Mkaguzi anasoma ripoti yako, anaweza kukupigia wewe na mtangazaji, kisha anaamua. Utaona uamuzi kwenye app.</p>
<h2>Kama hakuna anayejibu</h2>
<p>Masaa 4 ya mchana (8 am hadi 6 pm) yakipita bila jibu, tunawakumbusha na kukuambia. Wasiposhika simu zako pia, ripoti.</p>
<h2>Pesa unazorudishiwa bila kuomba</h2>
<p>Tunakufungulia ombi la kurudishiwa pesa kama ulilipa lakini nyumba haikuweza kuhifadhiwa, au kama tangazo lake limeondolewa booking yako ikiendelea.</p>
<h2>Wakati hurudishiwi pesa</h2>
<p>Kubadilisha nia, kuachilia nyumba au kukosa kwenda kuiona kwa wakati si sababu ya kurudishiwa ada.</p>
<h2>Jinsi pesa zinavyorudishwa</h2>
<p>Tunatuma pesa zote kwa M-Pesa kwa namba iliyolipa. Kisha booking inaonyesha code ya M-Pesa ya pesa ulizorudishiwa.</p>`,
} as const;
